import type { FlatNamespace } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../services/apiError';

/** Translates an error's code from `errors.<code>` of `namespace`, or else of `common`. */
export function useErrorMessage(namespace: FlatNamespace = 'common'): (error: unknown) => string {
  const { t } = useTranslation();

  return useCallback(
    error => {
      const code = error instanceof ApiError ? error.code : 'unknown';
      return t([`${namespace}:errors.${code}`, `common:errors.${code}`], {
        defaultValue: t('errors.unknown'),
      });
    },
    [namespace, t],
  );
}
