import ImportFlow from '@/components/backup/ImportFlow';
import useGoBack from '@/hooks/useGoBack';

export default function ImportBackupRoute() {
  const goBack = useGoBack('/settings');
  return <ImportFlow onClose={goBack} />;
}
