import { useTranslation } from 'react-i18next';
import { showProblem } from '../components/Toasts';
import { useDevice } from '../device/context';

interface Links {
  openPage: (url: string) => void;
  call: (phone: string) => void;
}

/** Hands over to the browser or the dialler, and shows the address or number where there is none. */
export function useLinks(): Links {
  const { t } = useTranslation();
  const { links } = useDevice();
  const orSay = (opening: Promise<boolean>, problem: string): void =>
    void opening.then((opened) => opened || showProblem(problem));
  return {
    openPage: (url) => orSay(links.openPage(url), t('cannotOpen', { url })),
    call: (phone) => orSay(links.call(phone), t('cannotCall', { phone })),
  };
}
