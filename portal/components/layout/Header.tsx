import { LOGO } from '@furrow/theme';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, NavLink } from 'react-router';

import { endSession } from '../../api/authApi';
import { useSessionStore } from '../../store/sessionStore';

const ITEM_CLASSES =
  'grid min-h-12 shrink-0 place-items-center rounded-full px-5 text-sm font-bold active:opacity-70';
const TAB_CLASSES = `${ITEM_CLASSES} grow text-secondary hover:text-foreground aria-[current=page]:bg-selection aria-[current=page]:text-foreground`;

export function Header(): ReactElement {
  const { t } = useTranslation();
  const { session } = useSessionStore();
  const signOut = useMutation({ mutationFn: endSession });

  return (
    <header className="flex flex-wrap items-center gap-y-3 pt-4 md:flex-nowrap md:gap-x-4">
      <div className="flex flex-1">
        <Link to="/" className="flex min-h-14 items-center gap-2 rounded-row">
          <svg aria-hidden viewBox={`0 0 ${LOGO.size} ${LOGO.size}`} className="size-8 shrink-0">
            <path
              d={LOGO.furrowPath}
              strokeWidth={LOGO.furrowWidth}
              strokeLinecap="round"
              className="fill-none stroke-primary"
            />
            <path d={LOGO.coinPath} className="fill-accent" />
          </svg>
          <span className="font-display text-2xl font-bold tracking-tight">
            {t('common.brand')}
          </span>
          <span className="rounded-full bg-accent px-2.5 py-1 text-xs font-bold uppercase text-background">
            {t('common.pro')}
          </span>
        </Link>
      </div>
      {session && (
        <>
          <nav className="flex rounded-full border border-hairline bg-glass p-1 max-md:order-last max-md:w-full">
            <NavLink to="/" end className={TAB_CLASSES}>
              {t('navigation.overlays')}
            </NavLink>
            <NavLink to="/pro" className={TAB_CLASSES}>
              {t('navigation.features')}
            </NavLink>
          </nav>
          <div className="flex min-w-0 items-center justify-end gap-4 md:flex-1">
            <span className="truncate text-sm text-secondary max-lg:hidden">
              {session.user.email}
            </span>
            <button
              disabled={signOut.isPending}
              onClick={() => signOut.mutate()}
              className={`${ITEM_CLASSES} bg-selection hover:opacity-85 disabled:opacity-60`}
            >
              {t('navigation.signOut')}
            </button>
          </div>
        </>
      )}
    </header>
  );
}
