import components from './licenses.generated.json';

export interface LicensedComponent {
  name: string;
  /** An SPDX expression. */
  license: string;
  /** Leads to the source code. */
  url: string;
  text: string;
}

/** `npm run generate:licenses` writes the list. */
export const LICENSED_COMPONENTS: LicensedComponent[] = components;
