import { useTranslation } from 'react-i18next';

import { ListGroup, OptionRow, Sheet } from '@/components/ui';
import type { ListRowProps } from '@/components/ui/ListRow';
import { toggleValue } from '@/domain/selection';
import { useSheet } from '@/hooks/useSheet';

import { FilterChip, FilterSheetButtons } from './FilterControls';

interface MultiSelectFilterProps<Value> {
  title: string;
  options: (ListRowProps & { value: Value; role?: never })[];
  selectedValues?: Value[];
  onChange: (values: Value[] | undefined) => void;
}

export function MultiSelectFilter<Value extends string>({
  title,
  options,
  selectedValues = [],
  onChange,
}: MultiSelectFilterProps<Value>) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const first = options.find(({ value }) => value === selectedValues[0])?.title;
  const otherCount = selectedValues.length - 1;

  return (
    <>
      <FilterChip
        title={title}
        value={otherCount > 0 ? t('log.filters.selection', { first, otherCount }) : first}
        onPress={sheet.open}
      />
      <Sheet {...sheet.props} title={title}>
        <ListGroup>
          {options.map(({ value, ...rowProps }) => (
            <OptionRow
              {...rowProps}
              key={value}
              role="checkbox"
              selected={selectedValues.includes(value)}
              onPress={() => onChange(toggleValue(selectedValues, value))}
            />
          ))}
        </ListGroup>
        <FilterSheetButtons onClear={() => onChange(undefined)} onClose={sheet.close} />
      </Sheet>
    </>
  );
}
