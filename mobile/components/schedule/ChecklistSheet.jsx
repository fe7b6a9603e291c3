import { useState } from 'react';
import Button from '../Button';
import ChoiceRow from '../ChoiceRow';
import Sheet from '../Sheet';

/** A choice of any number of `options`, each `{ value, title, subtitle }`. */
const ChecklistSheet = ({
  title,
  options,
  initialValues = [],
  isSelectionRequired = false,
  confirmLabel,
  onConfirm,
  onCancel,
}) => {
  const [values, setValues] = useState(initialValues);

  const toggleValue = (value) =>
    setValues(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );

  return (
    <Sheet
      title={title}
      footer={
        <Button
          label={confirmLabel}
          isDisabled={isSelectionRequired && values.length === 0}
          onPress={() => onConfirm(values)}
        />
      }
      onCancel={onCancel}
    >
      {options.map(({ value, ...rowProps }) => (
        <ChoiceRow
          key={value}
          role="checkbox"
          isSelected={values.includes(value)}
          onPress={() => toggleValue(value)}
          {...rowProps}
        />
      ))}
    </Sheet>
  );
};

export default ChecklistSheet;
