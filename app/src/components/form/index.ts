// Apart from `ui`, so that the form library loads with the secondary screens.
export * from './FormField';
export * from './FormSelect';
