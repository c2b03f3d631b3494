export interface FieldView {
  name: string;
  label: string;
  hint?: string;
  /** What the field holds before anything is typed. */
  value?: string;
  /** Makes it a list to choose from. */
  choices?: { value: string; label: string }[];
  /** More of the `<input>`'s attributes. */
  attributes?: Record<string, string>;
}

export interface PageView {
  title: string;
  hint: string;
  problem?: string;
  form?: {
    fields: (FieldView & { error?: string })[];
    button: string;
    /** A content-policy source. Browsers hold the redirect that follows a form to `form-action` too. */
    leadsTo?: string;
  };
  link?: { href: string; label: string };
  footnote?: string;
}
