import { register } from '../src/register';
import { DevApp } from './DevApp';

register(DevApp);
