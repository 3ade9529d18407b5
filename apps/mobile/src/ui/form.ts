interface TextFieldApi {
  state: { value: string; meta: { errors: ({ message: string } | undefined)[] } };
  handleChange: (value: string) => void;
  handleBlur: () => void;
}

/** The props that connect a TextField to a field of @tanstack/react-form. */
export function bindTextField(field: TextFieldApi) {
  return {
    value: field.state.value,
    error: field.state.meta.errors[0]?.message,
    onChangeText: field.handleChange,
    onBlur: field.handleBlur,
  };
}
