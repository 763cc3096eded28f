import Baby from 'lucide-react-native/icons/baby';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileDown from 'lucide-react-native/icons/file-down';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Menu from 'lucide-react-native/icons/menu';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Settings from 'lucide-react-native/icons/settings';
import Shapes from 'lucide-react-native/icons/shapes';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { defineMessages } from '../i18n/defineMessages';
import type { IconSource } from '../ui/Icon';
import type { ScreenName } from './screenDefinition';

export const SECTION_ICONS = {
  Home: House,
  Schedule: CalendarDays,
  Payments: Wallet,
  News: Megaphone,
  Children: Baby,
  Enrol: UserPlus,
  Today: ClipboardCheck,
  Week: CalendarDays,
  TeacherGroups: Shapes,
  Dashboard: LayoutDashboard,
  Timetable: CalendarDays,
  Groups: Shapes,
  Families: Users,
  Requests: UserPlus,
  Billing: Wallet,
  Publish: Megaphone,
  Locations: MapPin,
  Members: UserCog,
  JoinCodes: QrCode,
  ScanId: ScanLine,
  Exports: FileDown,
  Settings,
  IdCard,
  CalendarFeed: CalendarSync,
  Profile: CircleUser,
  More: Menu,
} satisfies Partial<Record<ScreenName, IconSource>>;

export type SectionName = keyof typeof SECTION_ICONS;

export const useSectionLabel = defineMessages<SectionName>('sections', {
  Home: { en: 'Home', pl: 'Start' },
  Schedule: { en: 'Schedule', pl: 'Plan' },
  Payments: { en: 'Payments', pl: 'Płatności' },
  News: { en: 'News', pl: 'Aktualności' },
  Children: { en: 'Children', pl: 'Dzieci' },
  Enrol: { en: 'Enrol', pl: 'Zapisy' },
  Today: { en: 'Today', pl: 'Dziś' },
  Week: { en: 'Week', pl: 'Tydzień' },
  TeacherGroups: { en: 'Groups', pl: 'Grupy' },
  Dashboard: { en: 'Dashboard', pl: 'Pulpit' },
  Timetable: { en: 'Timetable', pl: 'Grafik' },
  Groups: { en: 'Groups', pl: 'Grupy' },
  Families: { en: 'Families', pl: 'Rodziny' },
  Requests: { en: 'Requests', pl: 'Zgłoszenia' },
  Billing: { en: 'Billing', pl: 'Rozliczenia' },
  Publish: { en: 'Publish', pl: 'Publikacje' },
  Locations: { en: 'Locations', pl: 'Lokalizacje' },
  Members: { en: 'Users and roles', pl: 'Użytkownicy i role' },
  JoinCodes: { en: 'Join codes', pl: 'Kody dołączenia' },
  ScanId: { en: 'Scan ID', pl: 'Skanuj legitymację' },
  Exports: { en: 'Import and export', pl: 'Import i eksport' },
  Settings: { en: 'Settings', pl: 'Ustawienia' },
  IdCard: { en: 'ID card', pl: 'Legitymacja' },
  CalendarFeed: { en: 'Calendar feed', pl: 'Mój kalendarz' },
  Profile: { en: 'Profile', pl: 'Profil' },
  More: { en: 'More', pl: 'Więcej' },
});
