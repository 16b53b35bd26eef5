/** While `undetermined`, asking shows the system's prompt. Only its settings can undo `denied`. */
export type Permission = 'undetermined' | 'granted' | 'denied';
