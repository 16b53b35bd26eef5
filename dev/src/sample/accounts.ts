/** The test logins. The panel lists them, so this file also runs in a browser. */

export const SAMPLE_AGENCY = { name: 'Asahi Staffing', phone: '03-0000-0100' };

export const SAMPLE_WORKERS = {
  main: { id: 'sample-w101', name: 'Mori Aoi', login: 'aoi@example.com' },
  japanese: { id: 'sample-w102', name: '佐藤 蓮', login: 'ren@example.com' },
  student: { id: 'sample-w103', name: 'Nguyen Linh', login: 'linh@example.com' },
  phoneOnly: { id: 'sample-w104', name: 'Ono Kai', login: '090-0000-0104' },
} as const;

export const UNREGISTERED_LOGIN = 'visitor@example.com';

export const SAMPLE_STAFF = {
  administrator: { id: 'sample-c1', name: 'Hayashi Keiko', login: 'keiko@example.com' },
  coordinator: { id: 'sample-c2', name: 'Ishii Daichi', login: 'daichi@example.com' },
} as const;
