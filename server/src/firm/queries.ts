import type { Firm } from '@feenote/domain/api/firm';

import type { FirmContext } from '../context.ts';

export type NewFirm = Pick<Firm, 'name' | 'currency' | 'timeZone'>;

export function getFirm({ database, firmId }: FirmContext): Firm {
  return database.one<Firm>(
    `SELECT id, name, address, phone, email, taxId, paymentInstructions, currency, timeZone,
       invoicePrefix, nextInvoiceNo, termsDays, defaultTaxPct, billingIncrement, ledesFirmId
     FROM firms WHERE id = :firmId`,
    { firmId },
  );
}

export function insertFirm({ database, firmId }: FirmContext, firm: NewFirm): void {
  database.run(
    'INSERT INTO firms (id, name, currency, timeZone) VALUES (:firmId, :name, :currency, :timeZone)',
    { ...firm, firmId },
  );
}

export function updateFirm({ database, firmId }: FirmContext, firm: Firm): void {
  database.run(
    `UPDATE firms SET name = :name, address = :address, phone = :phone, email = :email,
       taxId = :taxId, paymentInstructions = :paymentInstructions, currency = :currency,
       timeZone = :timeZone, invoicePrefix = :invoicePrefix, nextInvoiceNo = :nextInvoiceNo,
       termsDays = :termsDays, defaultTaxPct = :defaultTaxPct,
       billingIncrement = :billingIncrement, ledesFirmId = :ledesFirmId
     WHERE id = :firmId`,
    { ...firm, firmId },
  );
}

export function hasIssuedInvoices({ database, firmId }: FirmContext): boolean {
  return database.exists('SELECT 1 FROM invoices WHERE firmId = :firmId AND number IS NOT NULL', {
    firmId,
  });
}

export function hasStoredAmounts({ database, firmId }: FirmContext): boolean {
  return database.exists(
    `SELECT 1 FROM users WHERE firmId = :firmId AND defaultRate > 0
     UNION ALL SELECT 1 FROM cases WHERE firmId = :firmId AND (hourlyRate > 0 OR flatFee > 0)
     UNION ALL SELECT 1 FROM case_rates WHERE firmId = :firmId AND rate > 0
     UNION ALL SELECT 1 FROM invoices WHERE firmId = :firmId AND subtotal > 0
     UNION ALL SELECT 1 FROM cases JOIN expenses ON caseId = cases.id WHERE cases.firmId = :firmId
     UNION ALL SELECT 1 FROM cases JOIN time_entries ON caseId = cases.id
       WHERE cases.firmId = :firmId AND rate > 0`,
    { firmId },
  );
}
