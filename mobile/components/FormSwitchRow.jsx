import { useController } from 'react-hook-form';
import SwitchRow from './SwitchRow';

/** A SwitchRow for the boolean field `name` of a react-hook-form. */
const FormSwitchRow = ({ control, name, ...rowProps }) => {
  const { field } = useController({ control, name });

  return <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />;
};

export default FormSwitchRow;
