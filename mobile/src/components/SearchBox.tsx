import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GROWTH_IN, GrowthLimit, useCramped } from './growth';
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
    <GrowthLimit value={GROWTH_IN.tools}>
      <TextBox
        icon={useCramped() ? undefined : 'search'}
        placeholder={box.label}
        enterKeyHint="search"
        autoCapitalize="none"
        inside={box.value !== '' && clear}
        {...box}
      />
    </GrowthLimit>
  );
}
