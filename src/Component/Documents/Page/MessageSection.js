import { AppText, Card, SectionHeading } from '../../../Control';

const MessageSection = ({ message }) =>
  Boolean(message) && (
    <>
      <SectionHeading title="Message to client" />
      <Card>
        <AppText selectable>{message}</AppText>
      </Card>
    </>
  );

export default MessageSection;
