export { invoiceBadge, invoiceTiming } from '@feenote/domain/billing/invoice-words';
