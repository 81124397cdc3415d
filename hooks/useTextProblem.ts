import { useTranslation } from 'react-i18next';

/** Puts the message of a failed `limitedText` or `requiredText` into words. */
export default function useTextProblem() {
  const { t } = useTranslation();
  return (problem: string | undefined, limit: number) =>
    problem && t(problem === 'required' ? 'common.required' : 'common.tooLong', { limit });
}
