import { ensureOperator } from './people.js';

const SAMPLE_FEES = [
  { code: 'PF', baseFeePaise: 200_00, runnerPayoutPaise: 140_00 },
  { code: 'PF_RC', baseFeePaise: 250_00, runnerPayoutPaise: 180_00 },
  { code: 'CC', baseFeePaise: 300_00, runnerPayoutPaise: 200_00 },
  { code: 'EF_FRESH', baseFeePaise: 800_00, runnerPayoutPaise: 600_00 },
  { code: 'EF_IA', baseFeePaise: 500_00, runnerPayoutPaise: 350_00 },
  { code: 'EF_MISC', baseFeePaise: 400_00, runnerPayoutPaise: 280_00 },
];

export async function seedFees(backend) {
  const operator = await ensureOperator(backend);
  // Without a requestId, a command stores no operation record, and so fires no trigger.
  const setServiceFee = (fee) =>
    backend.call(operator, 'fees.setServiceFee', { ...fee, active: true, requestId: null });
  await Promise.all(SAMPLE_FEES.map(setServiceFee));
}
