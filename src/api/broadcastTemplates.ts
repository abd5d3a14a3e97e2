import { apiClient } from './client';
import type { Schemas } from './types';

export type BroadcastTemplate = Schemas['BroadcastTemplate'];

export async function fetchBroadcastTemplates() {
  const { data } = await apiClient.get<Schemas['BroadcastTemplateList']>(
    '/staff/broadcast-templates',
  );
  return data.items;
}

export async function renderBroadcastTemplate(
  templateId: string,
  templateArguments: Schemas['TemplateArguments'],
) {
  const { data } = await apiClient.post<Schemas['BroadcastContent']>(
    `/staff/broadcast-templates/${templateId}/render`,
    templateArguments,
  );
  return data;
}
