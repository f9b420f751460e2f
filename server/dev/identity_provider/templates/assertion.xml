<saml:Assertion xmlns:saml="urn:oasis:names:tc:SAML:2.0:assertion" ID="{{ id }}" Version="2.0" IssueInstant="{{ now }}">
  <saml:Issuer>{{ assertion.issuer }}</saml:Issuer>
  <saml:Subject>
    <saml:NameID Format="urn:oasis:names:tc:SAML:2.0:nameid-format:{{ assertion.name_id_format }}">{{ assertion.name_id }}</saml:NameID>
    <saml:SubjectConfirmation Method="urn:oasis:names:tc:SAML:2.0:cm:bearer">
      <saml:SubjectConfirmationData NotOnOrAfter="{{ expiry }}" Recipient="{{ assertion.recipient }}"
        {% if assertion.request_id %}InResponseTo="{{ assertion.request_id }}"{% endif %}/>
    </saml:SubjectConfirmation>
  </saml:Subject>
  <saml:Conditions NotOnOrAfter="{{ expiry }}">
    {% if assertion.audience %}
      <saml:AudienceRestriction><saml:Audience>{{ assertion.audience }}</saml:Audience></saml:AudienceRestriction>
    {% endif %}
  </saml:Conditions>
  <saml:AuthnStatement AuthnInstant="{{ now }}">
    <saml:AuthnContext>
      <saml:AuthnContextClassRef>urn:oasis:names:tc:SAML:2.0:ac:classes:unspecified</saml:AuthnContextClassRef>
    </saml:AuthnContext>
  </saml:AuthnStatement>
  {% if assertion.email %}
    <saml:AttributeStatement>
      <saml:Attribute Name="email"><saml:AttributeValue>{{ assertion.email }}</saml:AttributeValue></saml:Attribute>
    </saml:AttributeStatement>
  {% endif %}
</saml:Assertion>
