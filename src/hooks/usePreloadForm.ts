import { useCallback } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { usePreloadRoute } from '../navigation/usePreloadRoute';

/**
 * Metro evaluates a module on its first use, so the first form after a launch waits for zod, react-hook-form and its
 * schema. This evaluates them while the user reads the preceding screen. `getSchema` must be stable, or null to skip.
 */
export function usePreloadForm(getSchema: (() => z.ZodType) | null) {
  usePreloadRoute(useCallback(() => void (getSchema && [getSchema(), useForm]), [getSchema]));
}
