import type { ReactElement, ReactNode } from 'react';
import { Link } from 'wouter';

interface RecordRowProps {
  href: string;
  reference: string;
  pill?: ReactNode;
  unread: boolean;
  title: string;
  detail: string;
  amount?: string | undefined;
}

export function RecordRow({
  href,
  reference,
  pill,
  unread,
  title,
  detail,
  amount,
}: RecordRowProps): ReactElement {
  return (
    <Link href={href} className="card record">
      <span className="row">
        <strong className="reference">{reference}</strong>
        {unread && <span className="pill red">New message</span>}
        {pill}
      </span>
      <strong className="one-line">{title}</strong>
      <span className="row">
        <span className="meta">{detail}</span>
        <strong className="amount">{amount}</strong>
      </span>
    </Link>
  );
}
