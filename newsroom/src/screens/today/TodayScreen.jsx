import DeskPage from '../../components/DeskPage.jsx';

export default function TodayScreen() {
  return <DeskPage title="Today" />;
}
