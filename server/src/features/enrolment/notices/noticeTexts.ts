import { formatDate } from '@attendance/contract';
import type { NotificationDraft } from '../../notifications';

export type NoticeText = NotificationDraft['text'];

export interface NoticeSubject {
  childName: string;
  groupName: string;
}

export interface RequestSubject extends NoticeSubject {
  position: number | null;
}

interface FirstClass {
  firstClassDate: string | null;
  firstClassTime: string | null;
  firstClassVenue: string | null;
}

export function buildReceivedText({ childName, groupName }: NoticeSubject): NoticeText {
  return {
    en: {
      title: `Request received: ${childName}, ${groupName}`,
      body: "The request is waiting for the school's decision. We will write as soon as it is made.",
    },
    pl: {
      title: `Otrzymaliśmy zgłoszenie: ${childName}, ${groupName}`,
      body: 'Zgłoszenie czeka na decyzję szkoły. Napiszemy, gdy tylko zapadnie.',
    },
  };
}

export function buildWaitlistedText({ childName, groupName, position }: RequestSubject): NoticeText {
  return {
    en: {
      title: `On the waiting list: ${childName}, ${groupName}`,
      body: `Position on the waiting list: ${position}. We will write when a place is available.`,
    },
    pl: {
      title: `Lista rezerwowa: ${childName}, ${groupName}`,
      body: `Pozycja na liście rezerwowej: ${position}. Napiszemy, gdy zwolni się miejsce.`,
    },
  };
}

export function buildOfferText({ childName, groupName }: NoticeSubject): NoticeText {
  return {
    en: {
      title: `A place is available: ${childName}, ${groupName}`,
      body: 'The school will confirm the enrolment. If you no longer want the place, let the school know.',
    },
    pl: {
      title: `Zwolniło się miejsce: ${childName}, ${groupName}`,
      body: 'Szkoła potwierdzi zapis. Jeśli miejsce nie jest już potrzebne, daj szkole znać.',
    },
  };
}

export function buildRejectedText(
  { childName, groupName }: NoticeSubject,
  reason: string | null,
): NoticeText {
  return {
    en: {
      title: `Request not accepted: ${childName}, ${groupName}`,
      body: reason ?? 'The school cannot offer a place in this group. Contact it to ask about other groups.',
    },
    pl: {
      title: `Zgłoszenie nieprzyjęte: ${childName}, ${groupName}`,
      body: reason ?? 'Szkoła nie może zaproponować miejsca w tej grupie. Zapytaj ją o inne grupy.',
    },
  };
}

export function buildEnrolledText(
  { childName, groupName }: NoticeSubject,
  { firstClassDate, firstClassTime, firstClassVenue }: Partial<FirstClass> = {},
): NoticeText {
  return {
    en: {
      title: `Enrolment confirmed: ${childName}, ${groupName}`,
      body: firstClassDate
        ? `First class: ${formatDate(firstClassDate, 'weekdayLong', 'en')}, ${firstClassTime}\n${firstClassVenue}`
        : 'The classes will appear in the schedule.',
    },
    pl: {
      title: `Zapis potwierdzony: ${childName}, ${groupName}`,
      body: firstClassDate
        ? `Pierwsze zajęcia: ${formatDate(firstClassDate, 'weekdayLong', 'pl')}, ${firstClassTime}\n${firstClassVenue}`
        : 'Terminy pojawią się w planie zajęć.',
    },
  };
}

export function buildMovedText({ childName, groupName }: NoticeSubject, firstDate: string): NoticeText {
  return {
    en: {
      title: `Change of group: ${childName}`,
      body: `New group from ${formatDate(firstDate, 'medium', 'en')}: ${groupName}.`,
    },
    pl: {
      title: `Zmiana grupy: ${childName}`,
      body: `Nowa grupa od ${formatDate(firstDate, 'medium', 'pl')}: ${groupName}.`,
    },
  };
}

export function buildMoveCancelledText({ childName, groupName }: NoticeSubject): NoticeText {
  return {
    en: { title: `Change of group cancelled: ${childName}`, body: `${childName} stays in ${groupName}.` },
    pl: { title: `Zmiana grupy odwołana: ${childName}`, body: `${childName} zostaje w grupie ${groupName}.` },
  };
}

export function buildWithdrawnText({ childName, groupName }: NoticeSubject): NoticeText {
  return {
    en: {
      title: `Withdrawal confirmed: ${childName}, ${groupName}`,
      body: 'Charges for later months are cancelled. Those for this month and earlier ones stay.',
    },
    pl: {
      title: `Rezygnacja potwierdzona: ${childName}, ${groupName}`,
      body: 'Opłaty za kolejne miesiące są anulowane. Opłaty za bieżący i wcześniejsze pozostają.',
    },
  };
}
