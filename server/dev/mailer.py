from wishfall.mail import Mail


class PrintingMailer:
    async def send(self, mail: Mail) -> None:
        print(f"Mail to {mail.recipient}: {mail.subject}\n{mail.body}", flush=True)
