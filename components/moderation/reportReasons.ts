import { vReportReason } from '@/api/generated/valibot.gen';

export const REPORT_REASONS = vReportReason.options;
