import structlog

from dormer.integrations.sms import OutgoingSms

logger = structlog.get_logger()


class LoggingSmsSender:
    def send_sms(self, sms: OutgoingSms) -> None:
        logger.info("sms_sent", phone_suffix=sms.phone_e164[-4:], text=sms.text)
