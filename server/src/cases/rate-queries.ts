import type { Case } from '@feenote/domain/api/cases';
import type { StandingRates } from '@feenote/domain/billing/rates';

import type { FirmContext } from '../context.ts';

export function replaceCaseRates(
  { database, firmId }: FirmContext,
  caseId: string,
  rates: Case['rates'],
): void {
  const scope = { firmId, caseId };
  database.run('DELETE FROM case_rates WHERE firmId = :firmId AND caseId = :caseId', scope);
  for (const rate of rates) {
    database.run(
      `INSERT INTO case_rates (caseId, userId, firmId, rate)
       VALUES (:caseId, :userId, :firmId, :rate)`,
      { ...rate, ...scope },
    );
  }
}

export function getStandingRates(
  { database, firmId }: FirmContext,
  { caseId, userId }: { caseId: string; userId: string },
): StandingRates {
  return database.one<StandingRates>(
    `SELECT coalesce(case_rates.rate, hourlyRate) AS caseRate, defaultRate
     FROM cases
     JOIN users ON users.id = :userId
     LEFT JOIN case_rates ON caseId = cases.id AND userId = users.id
     WHERE cases.firmId = :firmId AND cases.id = :caseId`,
    { firmId, caseId, userId },
  );
}
