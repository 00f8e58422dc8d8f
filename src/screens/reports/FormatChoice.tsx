import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Labelled } from '../../components/Field';
import { Segments } from '../../components/Segments';
import { spacing } from '../../constants/layout';
import { planAllows } from '../../domain/plans/limits';
import { usePlan } from '../../hooks/usePlan';
import { usePremiumAvailable } from '../../hooks/usePremiumAvailable';
import { useTranslation } from '../../hooks/useTranslation';
import { REPORT_FORMATS, type ReportFormat } from '../../reports';

interface Props {
  format: ReportFormat;
  onChange(format: ReportFormat): void;
}

export function FormatChoice({ format, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const tier = usePlan();
  const premiumAvailable = usePremiumAvailable();
  const formats = REPORT_FORMATS.filter(
    each => premiumAvailable || each !== 'xlsx',
  );
  const needsPremium =
    format === 'xlsx' && !planAllows(tier, { feature: format });
  return (
    <View style={styles.choice}>
      <Labelled
        hint={t(
          needsPremium
            ? 'reports.needsPremium'
            : `reports.formatHelp.${format}`,
        )}
      >
        <Segments
          name={t('reports.format')}
          values={formats}
          labelOf={each => t(`reports.formats.${each}`)}
          value={format}
          onChange={onChange}
        />
      </Labelled>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { padding: spacing.gutter, paddingVertical: spacing.medium },
});
