import { month as monthField } from '@dasti/domain/fields/month';
import * as z from 'zod/mini';
import { readRunnerStatement } from '../earnings/statement.js';
import { readUserTranslator } from '../i18n/translate.js';
import { readAdvocateStatement } from './advocateStatement.js';
import { publishCsv, recordExport } from './exportFile.js';
import { readInvoiceRegister } from './invoiceRegister.js';

const STATEMENTS_BY_ROLE = {
  advocate: { title: 'Dasti statement', readStatement: readAdvocateStatement },
  runner: { title: 'Dasti earnings', readStatement: readRunnerStatement },
  operator: { title: 'Dasti invoice register', readStatement: readInvoiceRegister },
};

export const getStatementLink = {
  roles: Object.keys(STATEMENTS_BY_ROLE),
  allowSuspended: true,
  input: z.object({ month: monthField }),
  async run(context, { month }) {
    await recordExport(context, { action: 'exportInvoiceRegister', details: { month } });
    const { title, readStatement } = STATEMENTS_BY_ROLE[context.actor.role];
    const t = await readUserTranslator(context, context.user);
    const statement = await readStatement(context, month, t);
    return publishCsv(context, { name: `${title} ${month}.csv`, ...statement });
  },
};
