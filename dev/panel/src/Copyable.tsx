import { Button } from '@hitohi/console/src/components/Button';
import { Check, Copy } from 'lucide-react';
import { type ReactElement, useState } from 'react';

export function Copyable({ text }: { text: string }): ReactElement {
  const [copied, setCopied] = useState(false);
  return (
    <Button
      look="link"
      icon={copied ? Check : Copy}
      aria-label={`${copied ? 'Copied' : 'Copy'} ${text}`}
      className="flex-row-reverse"
      onClick={() => void navigator.clipboard.writeText(text).then(() => setCopied(true))}
      onBlur={() => setCopied(false)}
    >
      {text}
    </Button>
  );
}
