import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { TextBox, type TextBoxProps } from './TextBox';

export function SearchBox(
  box: TextBoxProps & { onChangeText: (text: string) => void },
): ReactElement {
  const { t } = useTranslation('search');
  const clear = (
    <IconButton icon="close-circle" label={t('clearText')} onPress={() => box.onChangeText('')} />
  );
  return (
    <TextBox
      icon="search"
      placeholder={box.label}
      enterKeyHint="search"
      maxFontSizeMultiplier={1.3}
      autoCapitalize="none"
      inside={box.value !== '' && clear}
      {...box}
    />
  );
}
