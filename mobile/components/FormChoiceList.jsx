import { useController } from 'react-hook-form';
import ChoiceRow from './ChoiceRow';
import Hint from './Hint';
import ListGroup from './ListGroup';
import SectionTitle from './SectionTitle';

/** A single choice among `options` (`{ value, label, icon }`), bound to a react-hook-form field. */
const FormChoiceList = ({ control, name, label, hint, options }) => {
  const { field } = useController({ control, name });

  return (
    <>
      <SectionTitle>{label}</SectionTitle>
      <ListGroup role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <ChoiceRow
            key={String(option.value)}
            title={option.label}
            icon={option.icon}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </ListGroup>
      {Boolean(hint) && <Hint>{hint}</Hint>}
    </>
  );
};

export default FormChoiceList;
