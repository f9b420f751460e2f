<samlp:Response xmlns:samlp="urn:oasis:names:tc:SAML:2.0:protocol" ID="{{ id }}" Version="2.0" IssueInstant="{{ now }}"
  Destination="{{ assertion.recipient }}" {% if assertion.request_id %}InResponseTo="{{ assertion.request_id }}"{% endif %}>
  <samlp:Status><samlp:StatusCode Value="urn:oasis:names:tc:SAML:2.0:status:Success"/></samlp:Status>
  {{ signed_assertion | safe }}
</samlp:Response>
