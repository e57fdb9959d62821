/** Titles by their LEDES timekeeper classification, as revised in 2014. */
export const TIMEKEEPER_TITLES: Record<string, string> = {
  PARTNR: 'Partner',
  ASSOC: 'Associate',
  OFCOUN: 'Of counsel',
  STFATT: 'Staff attorney',
  TEMPAT: 'Contract attorney',
  PARALG: 'Paralegal',
  LGLAST: 'Legal assistant',
  TRANEE: 'Trainee',
  LGLINT: 'Intern',
  CLKSEC: 'Clerk or secretary',
  HLNLPF: 'Accountant or other professional',
  CONSLT: 'Consultant',
  INVSTG: 'Investigator',
  ANALST: 'Analyst',
  EXPERT: 'Expert',
  NBOTHR: 'Other',
};
