import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

export const workTab: (t: TFunction) => ReactElement = () => <></>;

export const workScreens: (t: TFunction) => ReactElement = () => <></>;
