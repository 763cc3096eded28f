export { lockSchool as lockLedger } from '../../../core/db/lockSchool';
