import { runProcess } from '../src/run-process';
import { FAKE_PROVIDERS } from './fake-providers';

void runProcess(FAKE_PROVIDERS);
