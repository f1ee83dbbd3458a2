export const ADMIN_ROLES = ['admin', 'super_admin'] as const;
export type AdminRole = (typeof ADMIN_ROLES)[number];
export const ADMIN_ROLE_LABELS: Record<AdminRole, string> = { admin: 'Admin', super_admin: 'Super admin' };

/** The side on which someone writes. */
export const AUTHOR_ROLES = ['admin', 'store', 'unit'] as const;
export type AuthorRole = (typeof AUTHOR_ROLES)[number];
export const AUTHOR_ROLE_LABELS: Record<AuthorRole, string> = {
  admin: 'Admin',
  store: 'Store',
  unit: 'Unit',
};

/** What an admin who was added by e-mail alone is called, until they give their name. */
export const placeholderName = (email: string): string => email.replace(/@.*/, '');
