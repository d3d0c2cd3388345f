/** The body of every refusal. `fields` maps an input's name to what is wrong with it. */
export interface ErrorBody {
  code: string;
  message: string;
  fields?: Record<string, string>;
}
