import { useMutation, useQuery } from '@tanstack/react-query';

import {
  fetchBroadcastTemplates,
  renderBroadcastTemplate,
} from '../api/broadcastTemplates';
import type { Schemas } from '../api/types';
import { queryKeys } from './queryKeys';

export function useBroadcastTemplates() {
  return useQuery({
    queryKey: queryKeys.staff('templates'),
    queryFn: fetchBroadcastTemplates,
  });
}

export function useRenderTemplate(templateId: string) {
  return useMutation({
    mutationFn: (templateArguments: Schemas['TemplateArguments']) =>
      renderBroadcastTemplate(templateId, templateArguments),
  });
}
