import { CircleAlert } from 'lucide-react';
import type { ReactElement } from 'react';

const TONES = { error: 'border-error/40 text-error', warning: 'border-warning/40 text-warning' };

interface NoticeProps {
  title?: string;
  message: string;
  tone?: keyof typeof TONES;
}

export function Notice({ title, message, tone = 'error' }: NoticeProps): ReactElement {
  return (
    <div
      role="alert"
      className={`flex gap-3 rounded-row border bg-surface px-3.5 py-3 ${TONES[tone]}`}
    >
      <CircleAlert size={20} className="shrink-0" />
      <div className="text-sm text-foreground [overflow-wrap:anywhere]">
        {title && <p className="font-bold">{title}</p>}
        <p>{message}</p>
      </div>
    </div>
  );
}
