import { mdiBadgeAccountHorizontalOutline, mdiHistory } from '@mdi/js';
import AuditScreen from '../../screens/audit/AuditScreen.jsx';
import StaffScreen from '../../screens/staff/StaffScreen.jsx';

export const adminDesks = [
  {
    path: '/staff',
    label: 'Staff',
    icon: mdiBadgeAccountHorizontalOutline,
    permission: 'admin',
    Screen: StaffScreen,
  },
  {
    path: '/audit',
    label: 'Audit log',
    icon: mdiHistory,
    permission: 'admin',
    Screen: AuditScreen,
  },
];
