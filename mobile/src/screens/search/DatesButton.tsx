import { RADIUS, SPACE } from '@hitohi/core/theme';
import { japanDate } from '@hitohi/core/time/japan';
import { formatDateRange } from '@hitohi/core/wording/format';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { datesFrom } from '../../data/search/searchChoices';
import { useChoice, useChoose } from '../../hooks/search/useSearchChoices';
import { useNow } from '../../hooks/useNow';
import { useLanguage } from '../../i18n/language';
import { themed } from '../../theme';
import { DatesPicker } from './DatesPicker';

export function DatesButton(): ReactElement {
  const { t } = useTranslation('filters');
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const choose = useChoose();
  const today = japanDate(useNow());
  const dates = datesFrom(today, useChoice('dates'));
  const label = formatDateRange(dates, useLanguage());
  return (
    <>
      <Tappable
        aria-label={`${t('dates')}: ${label}`}
        style={styles.button}
        onPress={() => setOpen(true)}
      >
        <Row>
          <Icon name="calendar-outline" ink="accent" />
          <Text maxFontSizeMultiplier={1.3}>{label}</Text>
        </Row>
      </Tappable>
      <Sheet visible={open} title={t('dates')} onClose={() => setOpen(false)}>
        <DatesPicker
          today={today}
          initial={dates}
          onChoose={(chosen) => {
            choose({ dates: chosen });
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}

const useStyles = themed((colours) => ({
  button: {
    maxWidth: '52%',
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colours.border,
    backgroundColor: colours.page,
  },
}));
