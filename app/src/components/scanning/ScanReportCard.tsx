import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { i18n } from '../../i18n';
import type { ScanReport, ScanStatus } from '../../services/scanning/scanReport';
import { defineStyles, RADII, SPACING, usePalette, type Tone } from '../../theme';
import { formatRecentTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { AppText } from '../AppText';
import { Button, type ButtonAction } from '../Button';
import { Icon, type IconName } from '../Icon';
import { describeConflict } from './describeConflict';

/** With less width than this left for the text, the actions wrap to their own line. */
const MIN_TEXT_WIDTH = 170;

export const STATUS_STYLES: Record<ScanStatus, { tone: Tone; icon: IconName }> = {
  counted: { tone: 'success', icon: 'checkmark-circle' },
  moved_in: { tone: 'primary', icon: 'enter' },
  moved_back: { tone: 'primary', icon: 'enter' },
  moving_in: { tone: 'primary', icon: 'time' },
  unchecked: { tone: 'neutral', icon: 'time' },
  already_counted: { tone: 'neutral', icon: 'checkmark-done' },
  conflict: { tone: 'attention', icon: 'warning' },
  not_saved: { tone: 'danger', icon: 'alert-circle' },
  not_a_serial: { tone: 'attention', icon: 'warning' },
  too_long: { tone: 'attention', icon: 'warning' },
  product_code: { tone: 'neutral', icon: 'barcode' },
  undone: { tone: 'neutral', icon: 'arrow-undo' },
};

function getMessage({ status, entry }: ScanReport, isOnline: boolean): string | null {
  if (status === 'not_saved' || status === 'not_a_serial' || status === 'too_long') {
    return i18n.t(`scanning:report.messages.${status}`);
  }
  if (status === 'moving_in' || status === 'unchecked') {
    return i18n.t(`scanning:report.messages.${isOnline ? 'checking' : 'checkedLater'}`);
  }
  if (status === 'moved_in' && entry?.movedFromName) {
    return i18n.t('scanning:report.messages.movedFrom', { location: entry.movedFromName });
  }
  if (status !== 'already_counted' || !entry?.scannedAt) return null;
  return entry.isElsewhere
    ? i18n.t('scanning:report.messages.nowElsewhere', { location: entry.locationName })
    : joinDetails([entry.scannedByName, formatRecentTime(entry.scannedAt)]);
}

interface ScanReportCardProps {
  report: ScanReport;
  actions: ButtonAction[];
}

export function ScanReportCard({ report, actions }: ScanReportCardProps): ReactElement {
  const { status, code, entry, conflict } = report;
  const { tone, icon } = STATUS_STYLES[status];
  const styles = useStyles();
  const accent = usePalette()[tone];
  const isOnline = useIsOnline();
  const product = entry?.productName ?? conflict?.product;
  const { title, message } =
    status === 'conflict' && conflict
      ? describeConflict(conflict)
      : {
          title: i18n.t(`scanning:report.titles.${status}`),
          message: getMessage(report, isOnline),
        };
  const details = joinDetails([entry?.size, message]);

  // `code` is a dependency so that two containers of one product are both announced.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      [title, product, message].filter(Boolean).join('. '),
    );
  }, [code, title, product, message]);

  return (
    <View testID="scan-report" style={[styles.card, { borderColor: accent.fill }]}>
      <View style={[styles.status, { backgroundColor: accent.fill }]}>
        <Icon name={icon} size={24} tintColor={accent.onFill} />
        <AppText variant="heading" style={[styles.title, { color: accent.onFill }]}>
          {title}
        </AppText>
      </View>
      <View style={styles.body}>
        <View accessible style={styles.texts}>
          {product ? (
            <AppText variant="bodyStrong" numberOfLines={3}>
              {product}
            </AppText>
          ) : null}
          <AppText variant="code" color={product ? 'muted' : 'default'} numberOfLines={1}>
            {code}
          </AppText>
          {details ? (
            <AppText variant="detail" color="muted" numberOfLines={3}>
              {details}
            </AppText>
          ) : null}
        </View>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button
                key={action.label}
                {...action}
                variant="secondary"
                size="large"
                style={styles.action}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    borderWidth: 1,
    backgroundColor: palette.background,
  },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
  body: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  // The large factor gives the text nearly all spare width when the actions share its line.
  texts: { flexGrow: 100, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH, paddingLeft: SPACING.xs },
  actions: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    maxWidth: '100%',
  },
  action: { flexGrow: 1 },
}));
