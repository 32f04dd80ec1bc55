import 'tsx/cjs';
import base from '../app.config';

export default { ...base, name: 'Hodie dev' };
