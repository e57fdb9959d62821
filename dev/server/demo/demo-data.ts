import type { NewCase } from '@feenote/domain/api/cases';
import type { NewClient } from '@feenote/domain/api/clients';
import type { FirmChanges } from '@feenote/domain/api/firm';
import type { Message } from '@feenote/domain/api/messages';
import type { NewPayment } from '@feenote/domain/api/payments';

export type Person = 'dana' | 'omar' | 'priya';

export interface DemoInvoice {
  /** It bills all the work up to that day. */
  daysAgo: number;
  isDraft?: boolean;
  discount?: number;
  /** Without an amount, the whole balance. */
  payment?: Pick<NewPayment, 'method' | 'reference'> & { daysAgo: number; amount?: number };
  paidOnlineDaysAgo?: number;
}

export interface DemoCase {
  fields: Omit<NewCase, 'clientId'>;
  time: [daysAgo: number, by: Person, minutes: number, description: string, billable?: false][];
  expenses: [daysAgo: number, category: string, text: string, cost: number, quantity?: number][];
  invoices: DemoInvoice[];
}

export type DemoThread = [daysAgo: number, sender: Message['sender'], body: string][];

export const DEMO_LETTERHEAD: FirmChanges = {
  address: '410 Harbor Street, Suite 900\nPortland, ME 04101',
  phone: '(207) 555-0142',
  email: 'billing@whitlockhale.example',
  taxId: '01-2345678',
  paymentInstructions:
    'Checks payable to Whitlock & Hale LLP, or by bank transfer to Casco Savings, ' +
    'account ending 4417. Please quote the invoice number.',
  nextInvoiceNo: 1038,
};

export const DEMO_CLIENTS: { fields: NewClient; thread?: DemoThread; cases: DemoCase[] }[] = [
  {
    fields: {
      name: 'Norvik Marine',
      code: 'NORVIK',
      email: 'billing@norvik.example',
      phone: '(207) 555-0118',
      address: '18 Commercial Wharf\nPortland, ME 04101',
    },
    thread: [
      [3, 'client', 'Could we pay the latest invoice in two parts?'],
      [2, 'firm', 'Of course. Send $1,000 now, and the rest by the due date.'],
      [1, 'client', 'Thank you. The first part went out by bank transfer today.'],
    ],
    cases: [
      {
        fields: {
          title: 'Lease dispute',
          matterNo: '1014',
          billingType: 'hourly',
          hourlyRate: 20_000,
        },
        time: [
          [74, 'dana', 90, 'Meet with client about the notice of default'],
          [71, 'omar', 252, 'Research cure periods in commercial leases'],
          [66, 'dana', 186, 'Draft answer and counterclaim'],
          [27, 'omar', 204, 'Review landlord’s document production'],
          [22, 'dana', 150, 'Prepare for and attend scheduling conference'],
          [18, 'priya', 108, 'Draft motion for summary judgment'],
          [3, 'dana', 90, 'Call with client'],
          [2, 'dana', 144, 'Review opposition and exhibits'],
          [1, 'omar', 192, 'Review lease amendments'],
          [0, 'dana', 90, 'Draft reply brief'],
          [0, 'dana', 30, 'Team meeting', false],
        ],
        expenses: [
          [66, 'Court fees', 'Counterclaim filing fee', 17_500],
          [22, 'Mileage', 'To the county courthouse and back', 72.5, 34],
          [2, 'Court fees', 'Filing fee', 43_500],
        ],
        invoices: [
          { daysAgo: 62, payment: { daysAgo: 34, method: 'check', reference: '20418' } },
          {
            daysAgo: 9,
            discount: 10_000,
            payment: { daysAgo: 1, method: 'bank', reference: 'ACH 77120', amount: 100_000 },
          },
        ],
      },
    ],
  },
  {
    fields: {
      name: 'Tessel Labs',
      code: 'TESSEL',
      email: 'ap@tessel.example',
      address: '55 Foundry Lane, Floor 3\nCambridge, MA 02142',
    },
    cases: [
      {
        fields: { title: 'Series A financing', matterNo: '1040', billingType: 'hourly' },
        time: [
          [31, 'dana', 210, 'Review and mark up term sheet'],
          [26, 'priya', 366, 'Draft stock purchase agreement'],
          [20, 'omar', 288, 'Prepare disclosure schedules'],
          [6, 'priya', 246, 'Revise investor rights agreement'],
          [3, 'dana', 198, 'Negotiate protective provisions with investor’s counsel'],
          [2, 'dana', 174, 'Prepare board and stockholder consents'],
          [1, 'dana', 48, 'Update closing checklist', false],
          [0, 'omar', 132, 'Assemble closing set'],
        ],
        expenses: [[19, 'Search and filing', 'Good standing certificates', 5_000, 2]],
        invoices: [{ daysAgo: 14 }, { daysAgo: 1, isDraft: true }],
      },
    ],
  },
  {
    fields: {
      name: 'Birchline Dental',
      code: 'BIRCH',
      email: 'office@birchline.example',
      phone: '(207) 555-0177',
      address: '902 Forest Avenue\nPortland, ME 04103',
    },
    cases: [
      {
        fields: {
          title: 'Supplier claim',
          matterNo: '1027',
          billingType: 'hourly',
          hourlyRate: 22_500,
        },
        time: [
          [55, 'dana', 132, 'Review supply agreement and warranty terms'],
          [50, 'omar', 276, 'Draft demand letter and damages summary'],
          [46, 'dana', 204, 'Attend mediation'],
          [1, 'dana', 222, 'Draft settlement agreement'],
          [0, 'dana', 126, 'Call with opposing counsel'],
        ],
        expenses: [[49, 'Postage and courier', 'Demand letter by courier', 2_840]],
        invoices: [{ daysAgo: 42 }],
      },
    ],
  },
  {
    fields: {
      name: 'Alma Reyes',
      code: 'REYES',
      email: 'alma.reyes@mail.example',
      address: '7 Sea View Road\nCape Elizabeth, ME 04107',
    },
    cases: [
      {
        fields: { title: 'Estate plan', matterNo: '1031', billingType: 'flat', flatFee: 150_000 },
        time: [
          [40, 'dana', 72, 'Planning meeting'],
          [37, 'priya', 180, 'Draft will and revocable trust'],
          [4, 'dana', 60, 'Signing meeting'],
        ],
        expenses: [],
        invoices: [{ daysAgo: 35, paidOnlineDaysAgo: 20 }],
      },
      {
        fields: {
          title: 'Cottage purchase',
          matterNo: '1044',
          billingType: 'flat',
          flatFee: 95_000,
        },
        time: [[5, 'omar', 84, 'Review title commitment']],
        expenses: [[5, 'Search and filing', 'Title search', 22_500]],
        invoices: [],
      },
    ],
  },
];
