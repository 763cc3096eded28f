import { DAY_MS, INVITATION_VALID_DAYS, type Language, type Role } from '@attendance/contract';
import { sql, type RawBuilder } from 'kysely';
import { defineJob } from '../../core/jobs/job';
import { generateToken, hashToken } from '../../core/secrets';

const ROLE_DESCRIPTIONS: Record<Role, Record<Language, string>> = {
  guardian: {
    en: "In the app you can see your children's classes, report absences and pay fees.",
    pl: 'W aplikacji zobaczysz plan zajęć swoich dzieci, zgłosisz nieobecność i opłacisz zajęcia.',
  },
  teacher: {
    en: 'As a teacher you can see your classes and take attendance, also offline.',
    pl: 'Jako nauczyciel zobaczysz swoje zajęcia i sprawdzisz obecność, także bez internetu.',
  },
  admin: {
    en: "As an admin you can manage the school's timetable, families and billing.",
    pl: 'Jako administrator możesz zarządzać grafikiem, rodzinami i rozliczeniami szkoły.',
  },
};

function buildInvitationMail(
  schoolName: string,
  role: Role,
  link: string,
): Record<Language, { subject: string; text: string }> {
  return {
    en: {
      subject: `Invitation: ${schoolName}`,
      text: [
        `${schoolName} invites you to Class Attendance. ${ROLE_DESCRIPTIONS[role].en}`,
        `Accept the invitation:\n${link}`,
        `The link works once, for ${INVITATION_VALID_DAYS} days. It is meant only for you, so do not forward it.`,
      ].join('\n\n'),
    },
    pl: {
      subject: `Zaproszenie: ${schoolName}`,
      text: [
        `${schoolName} zaprasza Cię do aplikacji Class Attendance. ${ROLE_DESCRIPTIONS[role].pl}`,
        `Przyjmij zaproszenie:\n${link}`,
        `Link jest jednorazowy i ważny przez ${INVITATION_VALID_DAYS} dni. Jest tylko dla Ciebie, więc nie przesyłaj go dalej.`,
      ].join('\n\n'),
    },
  };
}

/** The column values that void an invitation's link and restart its validity period. */
export function getRenewalColumns(now: Date): {
  revision: RawBuilder<number>;
  tokenHash: null;
  acceptedAt: null;
  expiresAt: Date;
} {
  return {
    revision: sql`invitations.revision + 1`,
    tokenHash: null,
    acceptedAt: null,
    expiresAt: new Date(now.getTime() + INVITATION_VALID_DAYS * DAY_MS),
  };
}

/** Generates the token itself, so that the job queue never holds one. */
export const sendInvitationJob = defineJob<{ id: string; revision: number }>(
  'sendInvitation',
  async ({ id, revision }, { unscopedDb, mailer, settings }) => {
    const token = generateToken();
    const invitation = await unscopedDb
      .updateTable('invitations')
      .from('schools')
      .set({ tokenHash: hashToken(token) })
      .whereRef('schools.id', '=', 'invitations.schoolId')
      .where('invitations.id', '=', id)
      .where('invitations.revision', '=', revision)
      .where('invitations.acceptedAt', 'is', null)
      .returning(['invitations.email', 'invitations.role', 'schools.name as schoolName', 'schools.language'])
      .executeTakeFirst();
    if (invitation) {
      const { email, role, schoolName, language } = invitation;
      const link = `${settings.appUrl}/invitation/${token}`;
      await mailer.send({ to: email, ...buildInvitationMail(schoolName, role, link)[language] });
    }
  },
);
