import { script } from '../../dev/stack/processes';
import { buildWebApp } from './start';

script(buildWebApp);
