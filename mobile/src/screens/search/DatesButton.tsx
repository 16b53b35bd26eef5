import { RADIUS, SPACE } from '@hitohi/core/theme';
import { japanDate } from '@hitohi/core/time/japan';
import { formatDateRange } from '@hitohi/core/wording/format';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoom } from '../../components/growth';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { datesFrom } from '../../data/search/searchChoices';
import { useChoice, useChoose } from '../../hooks/search/useSearchChoices';
import { useNow } from '../../hooks/useNow';
import { useLanguage } from '../../i18n/language';
import { themed } from '../../theme';
import { DatesSheet } from './DatesSheet';

/** The keyword box, the icon and the margins, at the usual text size. */
const ROOM_FOR_THE_REST = 230;
const CHARACTER_WIDTH = 10;

export function DatesButton(): ReactElement {
  const { t } = useTranslation('filters');
  const styles = useStyles();
  const [sheet, setSheet] = useState({ open: false, openings: 0 });
  const close = (): void => setSheet({ ...sheet, open: false });
  const choose = useChoose();
  const today = japanDate(useNow());
  const dates = datesFrom(today, useChoice('dates'));
  const label = formatDateRange(dates, useLanguage());
  const hasRoomForIcon = useRoom() >= ROOM_FOR_THE_REST + label.length * CHARACTER_WIDTH;
  return (
    <>
      <Tappable
        aria-label={`${t('dates')}: ${label}`}
        style={styles.button}
        onPress={() => setSheet({ open: true, openings: sheet.openings + 1 })}
      >
        <Row>
          {hasRoomForIcon && <Icon name="calendar-outline" ink="accent" />}
          <Text maxFontSizeMultiplier={1.3}>{label}</Text>
        </Row>
      </Tappable>
      <DatesSheet
        key={sheet.openings}
        visible={sheet.open}
        today={today}
        initial={dates}
        onClose={close}
        onChoose={(chosen) => {
          choose({ dates: chosen });
          close();
        }}
      />
    </>
  );
}

const useStyles = themed((colours) => ({
  button: {
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colours.border,
    backgroundColor: colours.page,
  },
}));
