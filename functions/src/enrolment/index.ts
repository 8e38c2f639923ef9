import type { enrolmentCommands } from '@rehal/domain/enrolment/commands';
import type { ServerTopic } from '../core/topic';
import { confirmImport } from './confirm';
import { previewImport } from './preview';
import { runImport } from './run';
import { printSlips } from './slips';
import { makeImportTemplate } from './template';

export const enrolment: ServerTopic<typeof enrolmentCommands> = {
  handlers: { confirmImport, makeImportTemplate, previewImport, printSlips, runImport },
};
