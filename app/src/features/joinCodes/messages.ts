import { defineMessages } from '../../i18n/defineMessages';

export const useJoinCodesMessages = defineMessages('joinCodes', {
  introduction: {
    en: 'Whoever has a code can join in its role. A family that is already on your list needs an e-mailed invitation instead, which links the children to the account.',
    pl: 'Kto ma kod, może dołączyć w przypisanej do niego roli. Rodzinie, która jest już na Twojej liście, wyślij zaproszenie e-mailem: ono połączy dzieci z kontem.',
  },
  emptyTitle: { en: 'No codes yet', pl: 'Nie ma jeszcze kodów' },
  emptyMessage: {
    en: 'Create one, then send its link or print its QR code.',
    pl: 'Utwórz kod, a potem wyślij link lub wydrukuj plakat z kodem QR.',
  },
  newCode: { en: 'New code', pl: 'Nowy kod' },
  create: { en: 'Create code', pl: 'Utwórz kod' },
  guardianCode: { en: 'Code for guardians', pl: 'Kod dla opiekunów' },
  teacherCode: { en: 'Code for a teacher', pl: 'Kod dla nauczyciela' },
  adminCode: { en: 'Code for an admin', pl: 'Kod dla administratora' },
  guardianGroupHint: {
    en: 'It is suggested when the guardian enrols a child. The code holds no place.',
    pl: 'Podpowiemy ją przy zapisie dziecka. Kod nie rezerwuje miejsca.',
  },
  teacherGroupHint: {
    en: 'The person takes this group if it has no teacher.',
    pl: 'Ta osoba obejmie grupę, jeśli nie ma ona nauczyciela.',
  },
  validDays: { en: 'Valid for', pl: 'Ważny przez' },
  renewalHint: {
    en: 'Counted from now. Without a choice, the expiry date stays.',
    pl: 'Licząc od teraz. Jeśli nic nie wybierzesz, termin się nie zmieni.',
  },
  dayCount: {
    en: { one: '{{count}} day', other: '{{count}} days' },
    pl: { one: '{{count}} dzień', few: '{{count}} dni', many: '{{count}} dni' },
  },
  maxUses: { en: 'Limit of people', pl: 'Limit osób' },
  unlimitedHint: { en: 'Leave empty for no limit.', pl: 'Puste pole oznacza brak limitu.' },
  useCount: { en: 'Joined: {{useCount}}', pl: 'Dołączyło: {{useCount}}' },
  limitedUseCount: { en: 'Joined: {{useCount}} of {{maxUses}}', pl: 'Dołączyło: {{useCount}} z {{maxUses}}' },
  active: { en: 'Until {{date}}', pl: 'Do {{date}}' },
  expired: { en: 'Expired', pl: 'Wygasł' },
  exhausted: { en: 'Used up', pl: 'Wykorzystany' },
  qrLabel: { en: 'QR code for {{code}}', pl: 'Kod QR: {{code}}' },
  posterScan: {
    en: 'Scan the code to join us in the app.',
    pl: 'Zeskanuj kod i dołącz do nas w aplikacji.',
  },
  posterType: { en: 'Or open {{url}} and type {{code}}', pl: 'Albo wejdź na {{url}} i wpisz {{code}}' },
  editLimits: { en: 'Change validity or limit', pl: 'Zmień ważność lub limit' },
  revoke: { en: 'Revoke code', pl: 'Unieważnij kod' },
  revokeTitle: { en: 'Revoke {{code}}?', pl: 'Unieważnić kod {{code}}?' },
  revokeMessage: {
    en: 'It stops working at once, on printed posters too. Those who have joined keep their access.',
    pl: 'Przestanie działać od razu, także na wydrukowanych plakatach. Osoby, które już dołączyły, zachowają dostęp.',
  },
});
