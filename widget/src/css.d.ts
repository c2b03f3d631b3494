/** The build gives the launcher its style sheet as text. */
declare module '*.css' {
  const text: string;
  export default text;
}
