import moment from 'moment-timezone';
import 'moment/locale/fr';

// Loading a locale also makes it the global default; formatters pass their language explicitly.
moment.locale('en');

export default moment;
