import { TextField } from '../../../Control';
import { CLIENT_RULES } from '../../../Core/clientForm';

const ContactFields = ({ control, autoFocus = false }) => (
  <>
    <TextField
      control={control}
      name="name"
      label="Name"
      rules={CLIENT_RULES.name}
      autoCapitalize="words"
      autoCorrect={false}
      autoFocus={autoFocus}
    />
    <TextField
      control={control}
      name="phone"
      label="Phone"
      rules={CLIENT_RULES.phone}
      inputMode="tel"
    />
    <TextField
      control={control}
      name="email"
      label="Email"
      rules={CLIENT_RULES.email}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  </>
);

export default ContactFields;
