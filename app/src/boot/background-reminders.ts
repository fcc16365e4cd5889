import { answerInBackground } from '../adapters/notifier/background-task';
import { startCore } from './start-core';

answerInBackground(startCore);
