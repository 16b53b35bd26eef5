import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

export const findTab: (t: TFunction) => ReactElement = () => <></>;

export const findScreens: (t: TFunction) => ReactElement = () => <></>;
