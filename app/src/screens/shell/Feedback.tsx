import { QuestionSheet } from '../../components/shell/QuestionSheet';
import { Toast } from '../../components/ui';
import { showToast, useFeedback } from '../../stores/feedback';

export function Feedback() {
  const { toast, question } = useFeedback();
  return (
    <>
      {toast && <Toast toast={toast} onDone={() => showToast(null)} />}
      {question && <QuestionSheet {...question} />}
    </>
  );
}
